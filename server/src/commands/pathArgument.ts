import path from 'node:path';

/** npm runs a workspace's script in that workspace. INIT_CWD is where the operator ran npm. */
export function getPathArgument(scriptName: string): string {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) {
    throw new Error(`Usage: npm run ${scriptName} -w server -- BACKUP_PATH`);
  }
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}
