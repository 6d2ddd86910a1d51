import type { BackupRoutes } from '../screens/backup/routes';
import type { HelpPages } from './types';

export const BACKUP_HELP: HelpPages<BackupRoutes> = {
  Backup: {
    title: 'Backup & Restore',
    summary: 'Save all your records, photos and PDFs in one file, and bring them back.',
    sections: [
      {
        heading: 'On this device',
        text: 'Saves a backup inside Yardbook. It protects you from a mistake, but it goes if you remove the app or lose the phone.',
      },
      {
        heading: 'Choose location',
        text: 'Saves a backup on this device, then lets you copy it to a folder or send it with another app. Yardbook can’t tell whether a shared file arrived, so look for it at the other end.',
      },
      {
        heading: 'Your saved backups',
        text: 'Tap one to see what it holds and restore it. Tap ⋯ beside it to share it, save it to a folder or delete it. Yardbook never deletes a backup by itself.',
      },
      {
        heading: 'A missing or damaged photo',
        text: 'If a photo or PDF is gone from the phone or can’t be read, Yardbook backs up everything else and names the record it belongs to.',
      },
      {
        heading: 'Moving to a new phone',
        text: 'On the old phone, use Choose location. On the new one, tap “Restore from a file” and pick the file whose name ends in .mrrbak.',
      },
      {
        heading: 'Safety copies',
        text: 'Before a restore or an erase, Yardbook backs up what you have. To undo either one, restore its safety copy.',
      },
      {
        heading: 'The reminder',
        text: 'More reminds you if you have records but no backup yet, or if you have made changes and your last backup is 30 days old. If you delete that backup, it no longer counts, unless you saved it to a folder first.',
      },
    ],
  },
  RestoreBackup: {
    title: 'Restoring a backup',
    summary: 'Compare a backup with what you have now, before it replaces everything.',
    sections: [
      {
        heading: 'What is replaced',
        text: 'Every record, photo and PDF, and your units, currency and paper size. A restore doesn’t merge: anything you added after the backup was made is removed.',
      },
      {
        heading: 'If something goes wrong',
        text: 'Yardbook checks the whole backup first. If it is damaged, the phone is too full, or you tap Cancel, your records stay as they are.',
      },
      {
        heading: 'No room for a safety copy',
        text: 'Yardbook stops and tells you how much to free up. Deleting old backups often does it. You can restore anyway, but then you can’t undo it.',
      },
      {
        heading: 'To undo a restore',
        text: 'Open Backup & Restore, tap the newest safety copy marked “Before a restore”, and restore it.',
      },
    ],
  },
  EraseData: {
    title: 'Erasing all data',
    summary: 'Start over with an empty Yardbook.',
    sections: [
      {
        heading: 'What is erased',
        text: 'Every record, photo and PDF. Your backups and your settings stay. Type ERASE to show that you mean it.',
      },
      {
        heading: 'To undo it',
        text: 'Yardbook saves a safety copy first. Open Backup & Restore, tap the copy marked “Before erasing”, and restore it. If the phone has no room for one, Yardbook stops and asks: erasing anyway can’t be undone.',
      },
      {
        heading: 'Giving the phone away',
        text: 'Backups and safety copies still hold your records. Delete them in Backup & Restore, or remove the app.',
      },
    ],
  },
};
