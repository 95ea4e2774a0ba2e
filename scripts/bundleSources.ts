const RELEASE_SOURCE = /^(?:index\.tsx$|(?:app|src|adapters|assets)[/?])/;
const TEST_SOURCE = /\.(?:test|spec)\.\w+$/;
/** Dependencies, and the modules that Metro generates. */
const EXTERNAL_SOURCE = /(?:^|\/)node_modules\/|^(?:__prelude__$|require-|\0)/;

/** Returns the project files among a source map's `sources` that a release must not contain. */
export function findForbiddenSources(sources: readonly string[]): string[] {
  return sources
    .map((source) => source.replaceAll('\\', '/').replace(/^\//, ''))
    .filter((source) => !EXTERNAL_SOURCE.test(source))
    .filter((source) => !RELEASE_SOURCE.test(source) || TEST_SOURCE.test(source));
}
