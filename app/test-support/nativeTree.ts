import { screen } from '@testing-library/react-native';
import type { ReactTestRendererJSON as Node } from 'react-test-renderer';

const isPressable = ({ props }: Node) => props.accessible && props.onResponderRelease;

function findProblemsIn(node: Node, isInsideAccessible: boolean): string[] {
  const problems = [];
  if (isInsideAccessible && isPressable(node))
    problems.push(`VoiceOver cannot reach the nested pressable "${node.props.accessibilityLabel}"`);

  for (const child of node.children ?? []) {
    if (typeof child !== 'string')
      problems.push(...findProblemsIn(child, isInsideAccessible || node.props.accessible));
    else if (node.type !== 'Text') problems.push(`The string "${child}" is outside <Text>`);
  }
  return problems;
}

/** Structures in the rendered tree that a browser accepts and a phone does not. */
export const findNativeTreeProblems = (): string[] =>
  [screen.toJSON() ?? []].flat().flatMap((root) => findProblemsIn(root, false));
