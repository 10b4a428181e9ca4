/**
 * Empties the write-ahead log, which otherwise keeps earlier copies of deleted rows until they are overwritten.
 * Call it after a deletion has committed, outside any transaction.
 */
export async function truncateWriteAheadLog(database) {
  await database.selectRows('PRAGMA wal_checkpoint(TRUNCATE)');
}
