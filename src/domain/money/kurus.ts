export const KURUS_PER_LIRA = 100;
