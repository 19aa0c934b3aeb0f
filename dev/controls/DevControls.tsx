import { useEffect } from 'react';
import { createPortal } from 'react-dom';

import { writeRecords, type Change } from '@/db/writeRecords';
import { usePhone } from '@/hooks/usePhone';

import { AccountControls } from './AccountControls';
import { controlPanel } from './controlPanel';
import { DriftControls } from './DriftControls';
import { NotificationControls } from './NotificationControls';
import { PermissionControls } from './PermissionControls';
import { SampleDataControls } from './SampleDataControls';
import { StoreControls } from './StoreControls';
import { WidgetControls } from './WidgetControls';

export function DevControls() {
  const { db } = usePhone();
  // Lets a browser test, or a developer in the console, start from records of their own.
  useEffect(() => {
    Object.assign(window, { writeRecords: (changes: Change[]) => writeRecords(db, changes) });
  }, [db]);

  return createPortal(
    <>
      <SampleDataControls />
      <AccountControls />
      <StoreControls />
      <PermissionControls />
      <DriftControls />
      <WidgetControls />
      <NotificationControls />
    </>,
    controlPanel,
  );
}
