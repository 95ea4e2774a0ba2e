export function getAppPort(defaultPort: number): number {
  return Number(process.env.APP_PORT ?? defaultPort);
}

export function getBackendPort(appPort: number): number {
  return appPort + 1;
}
