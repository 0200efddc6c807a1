import { findForbiddenModules } from 'dev/bundle/forbiddenModules';

test.each([
  ['/dev/fakes/model.ts', ['/dev/fakes/model.ts']],
  ['/test/helpers.ts', ['/test/helpers.ts']],
  ['/server/main.ts', ['/server/main.ts']],
  ['/project/dev/samples.json', ['/dev/samples.json']],
  ['/services/dependencies.ts', []],
  ['/node_modules/library/dev/index.js', []],
])('for source %s returns %j', (source, expectedModules) => {
  expect(findForbiddenModules(['/index.js', source], '/project')).toEqual(expectedModules);
});

test('throws when sources have an unknown path format', () => {
  expect(() => findForbiddenModules(['../../index.js'], '/project')).toThrow('path format');
});
