import { lightFormat } from 'date-fns/lightFormat';

export function formatTime(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd HH:mm');
}
