import fs from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function resolvePath(relativePath) {
  return path.join(PROJECT_DIRECTORY, relativePath);
}

export function readText(relativePath) {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

/** Returns the paths of all files under `relativeDirectory`, relative to the project directory. */
export function listFiles(relativeDirectory) {
  return fs
    .readdirSync(resolvePath(relativeDirectory), { recursive: true })
    .map((entryPath) => path.join(relativeDirectory, entryPath))
    .filter((entryPath) => fs.statSync(resolvePath(entryPath)).isFile());
}

/** Parses an XML file. Throws on malformed XML, which the parser would otherwise only log. */
export function readXml(relativePath) {
  const parser = new DOMParser({
    errorHandler: (level, message) => {
      throw new SyntaxError(`XML ${level} in ${relativePath}: ${message}`);
    },
  });
  return parser.parseFromString(readText(relativePath), 'text/xml');
}

export function findElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the value of `attributeName` for each `tagName` element under `parent` that has it. */
export function getAttributeValues(parent, tagName, attributeName) {
  return findElements(parent, tagName)
    .filter((element) => element.hasAttribute(attributeName))
    .map((element) => element.getAttribute(attributeName));
}
