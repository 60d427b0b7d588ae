export const NUTRI_SCORE_GRADES = ['A', 'B', 'C', 'D', 'E'] as const;

export type NutriScoreGrade = (typeof NUTRI_SCORE_GRADES)[number];

export type NovaGroup = 1 | 2 | 3 | 4;
