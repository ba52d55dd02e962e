import type { ReactElement } from 'react';
import { SyncService } from '../household/SyncService';
import { BillingService } from '../plus/BillingService';

/** Work that goes on behind every screen, and that the first one does not wait for. */
export function Services(): ReactElement {
  return (
    <>
      <BillingService />
      <SyncService />
    </>
  );
}
