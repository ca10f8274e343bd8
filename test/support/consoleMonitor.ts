import type { BrowserContext, ConsoleMessage, WebError } from '@playwright/test';

/** Collects the errors, warnings and uncaught exceptions of one test's browser contexts. */
export class ConsoleMonitor {
  private readonly lines: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  constructor(private readonly functionsPort: number) {}

  attach(context: BrowserContext) {
    context.on('weberror', this.recordException).on('console', this.recordMessage);
  }

  detach(context: BrowserContext) {
    context.off('weberror', this.recordException).off('console', this.recordMessage);
  }

  allowPattern(pattern: RegExp) {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedLines() {
    return this.lines.filter((line) => !this.allowedPatterns.some((pattern) => pattern.test(line)));
  }

  private readonly recordException = (uncaught: WebError) => {
    this.lines.push(`Uncaught ${uncaught.error().stack}`);
  };

  private readonly recordMessage = (message: ConsoleMessage) => {
    if (!['error', 'warning'].includes(message.type()) || this.isRefusedCall(message)) return;
    this.lines.push(`${message.text()} (${message.location().url.split('?')[0]})`);
  };

  /** Chromium logs every 4xx response, and a callable function refuses with one. */
  private isRefusedCall(message: ConsoleMessage) {
    return (
      /^Failed to load resource: .* status of 4\d\d/.test(message.text()) &&
      message.location().url.includes(`:${this.functionsPort}/`)
    );
  }
}
