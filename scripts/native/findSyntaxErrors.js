const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

registerDynamicLanguage({ kotlin, swift });

const MAX_EXCERPT_LENGTH = 60;

/** The parser recovers from a missing token, such as a closing brace, by inserting an empty one. */
function findInvalidNodes(node) {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) {
    return [node];
  }
  return node.children().flatMap(findInvalidNodes);
}

/** Returns one description for each syntax error in a 'swift' or 'kotlin' source file. */
function findSyntaxErrors(language, { filePath, text }) {
  return findInvalidNodes(parse(language, text).root()).map((node) => {
    const excerpt = node.text().slice(0, MAX_EXCERPT_LENGTH) || `missing ${node.kind()}`;
    return `${filePath}:${node.range().start.line + 1}: ${excerpt}`;
  });
}

module.exports = { findSyntaxErrors };
