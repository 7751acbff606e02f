import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readPackageNotices } from '../readPackageNotices';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'licences-'));

function installPackage(name: string, files: Record<string, string>, manifest = {}): void {
  const allFiles = { ...files, 'package.json': JSON.stringify({ name, ...manifest }) };
  for (const [fileName, content] of Object.entries(allFiles)) {
    const filePath = path.join(projectDirectory, 'node_modules', name, fileName);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}

function readNotices(...modulePaths: string[]) {
  return readPackageNotices(
    modulePaths.map((modulePath) => path.join(projectDirectory, modulePath)),
  );
}

afterEach(() => rmSync(projectDirectory, { recursive: true, force: true }));

test('reads every licence file of a shipped package', () => {
  installPackage('@fonts/a', { LICENSE: 'Code', LICENSE_FONT: 'Font' }, { license: 'MIT' });
  expect(readNotices('node_modules/@fonts/a/index.js')).toEqual([
    { name: '@fonts/a', licenceId: 'MIT', texts: ['Code', 'Font'] },
  ]);
});

test("omits the app's own modules and packages that do not ship", () => {
  installPackage('tool', { LICENSE: 'Tool' });
  expect(readNotices('lib/index.ts')).toEqual([]);
});

test('includes the licence of vendored code only if that code ships', () => {
  installPackage('a', { LICENSE: 'Own', 'used/LICENSE': 'Used', 'unused/LICENSE': 'Unused' });
  expect(readNotices('node_modules/a/used/index.js')[0].texts).toEqual(['Own', 'Used']);
});

test('gives a package without a licence file that of its repository', () => {
  const manifest = { repository: { url: 'monorepo.git' } };
  installPackage('a', {}, manifest);
  installPackage('b', { LICENSE: 'Shared' }, manifest);
  const [notice] = readNotices('node_modules/a/index.js', 'node_modules/b/index.js');
  expect(notice.texts).toEqual(['Shared']);
});

test('shares no licence between packages that name no repository', () => {
  installPackage('a', {});
  installPackage('b', { LICENSE: 'Other' });
  const [notice] = readNotices('node_modules/a/index.js', 'node_modules/b/index.js');
  expect(notice.texts).toEqual([]);
});
