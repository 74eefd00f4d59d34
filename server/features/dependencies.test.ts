import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

function getFeatureName(path) {
  return path.split(sep)[0];
}

function readFeatureImports() {
  const importsByFeature = new Map();
  const paths = readdirSync(import.meta.dirname, { recursive: true });
  for (const path of paths.filter(
    (name) => name.includes(sep) && /(?<!\.test)\.ts$/.test(name),
  )) {
    const feature = getFeatureName(path);
    const { importedFiles } = ts.preProcessFile(
      readFileSync(join(import.meta.dirname, path), 'utf8'),
    );
    const importedFeatures = importedFiles
      .filter(({ fileName }) => fileName.startsWith('.'))
      .map(({ fileName }) => getFeatureName(join(dirname(path), fileName)))
      .filter((name) => name !== feature && name !== '..');
    importsByFeature.set(
      feature,
      new Set([...(importsByFeature.get(feature) ?? []), ...importedFeatures]),
    );
  }
  return importsByFeature;
}

function listCycles(importsByFeature, chain) {
  return [...(importsByFeature.get(chain.at(-1)) ?? [])].flatMap((feature) => {
    if (feature === chain[0]) return [[...chain, feature].join(' → ')];
    return chain.includes(feature)
      ? []
      : listCycles(importsByFeature, [...chain, feature]);
  });
}

test('features form no import cycle', () => {
  const importsByFeature = readFeatureImports();
  expect(importsByFeature.get('booking')).toContain('eligibility');
  expect(
    [...importsByFeature.keys()].flatMap((feature) =>
      listCycles(importsByFeature, [feature]),
    ),
  ).toEqual([]);
});
