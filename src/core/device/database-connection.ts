import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import type { SqlConnection } from '../database/sql-connection';

const DATABASE_NAME = 'ekiwa.db';

/**
 * The document directory holds the database and the photos. A failure must not
 * block recording: the attribute persists, and every launch sets it again.
 */
async function excludeDocumentsFromBackup(): Promise<void> {
  try {
    await excludeFromBackup(Paths.document.uri);
  } catch (error) {
    console.warn('Failed to exclude the document directory from backup', error);
  }
}

export async function openDatabaseConnection(): Promise<SqlConnection> {
  // Android declares the exclusion in its manifest.
  if (Platform.OS === 'ios') await excludeDocumentsFromBackup();

  // Android otherwise shares one native handle between JavaScript runtimes,
  // and closes it when any wrapper is garbage-collected.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
