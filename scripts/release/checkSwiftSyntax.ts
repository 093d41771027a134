import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

registerDynamicLanguage({ swift });

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting a leaf without text.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findErrorNodes);
}

/** Returns the 1-based line number of each syntax error in `source`. */
export function findSyntaxErrorLines(source: string): number[] {
  return findErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

export function checkSwiftSyntax(directory: string): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.swift'))
    .map((path) => join(directory, path));
  if (paths.length === 0) return [`${directory} contains no Swift files`];
  return paths.flatMap((path) =>
    findSyntaxErrorLines(readFileSync(path, 'utf8')).map(
      (line) => `Syntax error at ${path}:${line}`,
    ),
  );
}
