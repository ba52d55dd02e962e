import type { ReactElement } from 'react';
import { SyncService } from '../household/SyncService';
import { BillingService } from '../plus/BillingService';
import { SessionService } from '../session/SessionService';

/** Work that goes on behind every screen, and that the first one does not wait for. */
export function Services(): ReactElement {
  return (
    <>
      <SessionService />
      <BillingService />
      <SyncService />
    </>
  );
}
