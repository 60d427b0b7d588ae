import { sql } from 'drizzle-orm';
import initSqlJs from 'sql.js';
import { createFakeServices, type FakeServices } from './create-fake-services';

const NOW = new Date(2027, 0, 8, 12);
let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices({ sqlJs: await initSqlJs(), now: NOW });
});

test('an exported database file restores its rows', async () => {
  services.database.connection.run(sql`create table homes as select 'Ev' as name`);
  const { database } = createFakeServices({
    sqlJs: await initSqlJs(),
    databaseFile: services.database.exportFile(),
  });
  expect(database.connection.all(sql`select name from homes`)).toEqual([{ name: 'Ev' }]);
});

test('exporting the database keeps foreign keys enabled', () => {
  const { connection, exportFile } = services.database;
  connection.run(sql`PRAGMA foreign_keys = ON`);
  exportFile();
  expect(connection.all(sql`PRAGMA foreign_keys`)).toEqual([{ foreign_keys: 1 }]);
});

test('moving the clock delivers only the notifications that are due', async () => {
  const { clock, notificationScheduler } = services;
  const notifications = [9, 10].map((day) => ({
    id: `day-${day}`,
    title: 'Süt',
    body: 'Bugün',
    deliveryTime: new Date(2027, 0, day, 9),
    data: { homeId: 'home' },
  }));
  await notificationScheduler.replaceNotifications(notifications);

  clock.setTime(new Date(2027, 0, 9, 10));

  expect(notificationScheduler.deliveredNotifications.get()).toEqual([notifications[0]]);
  expect(notificationScheduler.pendingNotifications.get()).toEqual([notifications[1]]);
});

test('a transcript without an active session ends the next one', async () => {
  services.speechRecognizer.emitTranscript('iki ekmek');
  const result = await new Promise((onEnd) =>
    services.speechRecognizer.startListening({ onTranscript: jest.fn(), onEnd }),
  );
  expect(result).toEqual({ status: 'recognized', transcript: 'iki ekmek' });
});
