import {workerData} from 'piscina';
import type {Settings} from '../config';
import {openExistingDatabase} from '../database/open-database';
import {WriteQueue} from '../database/write-queue';
import {commitCreation, type CreationTask} from './observation-service';

const settings: Settings = workerData;
const database = openExistingDatabase(settings.DATA_DIR, {readonly: false});
const context = {settings, database, writeQueue: new WriteQueue(database)};

/** The entry point of `WriterThread`. A task that throws has no result. */
export function commitTasks(tasks: CreationTask[]): Promise<unknown[]> {
  return Promise.all(
    tasks.map(task => commitCreation(context, task).catch(() => undefined)),
  );
}
