/** `modulePaths` are relative to the repository root; Metro writes them with a leading slash. */
export function findDevModules(modulePaths: readonly string[]): string[] {
  return modulePaths.filter((modulePath) => /^\/?dev\//.test(modulePath));
}
