import { z } from 'zod';
import { definePreference } from '../data-access';

/** The local date of the last restore of a backup. */
export const restoredOnPreference = definePreference('restoredOn', z.string().nullable(), null);
