import createCatalogTables from './001-catalog';
import createPracticeTables from './002-practice';
import createJournalTables from './003-journal';

/** A migration's number is its position. Append new ones, and never edit a released one. */
export const migrations = [createCatalogTables, createPracticeTables, createJournalTables];
