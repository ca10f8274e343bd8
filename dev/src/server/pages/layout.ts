import { join } from 'node:path';
import type { Locale } from '@danchu/domain';
import express, { Router } from 'express';
import { ROOT } from '../../runner/folders';
import { html, type Markup } from './html';

export const pageAssets = Router()
  .use('/assets', express.static(join(__dirname, 'assets')))
  .use('/fonts', express.static(join(ROOT, 'app/public/fonts')));

export const page = (title: string, locale: Locale, body: Markup): string =>
  html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="/assets/button.svg" />
        <link rel="stylesheet" href="/fonts/pretendard.css" />
        <link rel="stylesheet" href="/assets/pages.css" />
      </head>
      <body>
        ${body}
      </body>
    </html>`.text;
