export function useContributionQueue(): void {}
