export function useEsimPrefetch(): void {}
