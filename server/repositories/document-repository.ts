import type {Database} from 'better-sqlite3';
import {getStatement} from '../database/statements';

/** Documents are padded to a multiple of this, so that erased rows are reused. */
const SIZE_CLASS_BYTES = 32;

/**
 * Accounts and the dataset have separate tables: in one table, the order of the
 * rows would link an account to the records that followed its sign-up.
 */
type DocumentTableName = 'account_documents' | 'observation_documents';

type InsertDocument = (database: Database, content: object) => number;

/**
 * Users' content is stored as JSON in rows that are never deleted or resized.
 * A deletion or a resize makes SQLite rebalance the B-tree, which leaves copies
 * of moved rows in the unused part of pages, where `secure_delete` never clears
 * them. The schema's triggers instead overwrite a document in place, and list it
 * for reuse, when the row that refers to it is deleted or refers to another.
 */
function createDocumentInserter(tableName: DocumentTableName): InsertDocument {
  const selectFreeSql = `SELECT document_id FROM free_${tableName} WHERE byte_count = ? LIMIT 1`;
  const deleteFreeSql = `DELETE FROM free_${tableName} WHERE byte_count = ? AND document_id = ?`;
  const insertSql = `INSERT INTO ${tableName} (json) VALUES (?)`;
  const overwriteSql = `UPDATE ${tableName} SET json = ? WHERE document_id = ?`;

  return (database, content) => {
    const json = JSON.stringify(content);
    const jsonByteCount = Buffer.byteLength(json);
    const byteCount =
      Math.ceil(jsonByteCount / SIZE_CLASS_BYTES) * SIZE_CLASS_BYTES;
    const paddedJson = json + ' '.repeat(byteCount - jsonByteCount);

    const freeId = getStatement<{document_id: number}>(
      database,
      selectFreeSql,
    ).get(byteCount)?.document_id;
    if (freeId === undefined) {
      return Number(
        getStatement(database, insertSql).run(paddedJson).lastInsertRowid,
      );
    }
    getStatement(database, deleteFreeSql).run(byteCount, freeId);
    getStatement(database, overwriteSql).run(paddedJson, freeId);
    return freeId;
  };
}

/** Stores `content` and returns its `document_id`. */
export const insertAccountDocument =
  createDocumentInserter('account_documents');

/** Stores `content` and returns its `document_id`. */
export const insertObservationDocument = createDocumentInserter(
  'observation_documents',
);
