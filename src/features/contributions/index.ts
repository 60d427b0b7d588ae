export { useContributionQueue } from './use-contribution-queue';
