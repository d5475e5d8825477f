export interface BackupServices {}
