import { NavigationContainerRefContext, useFocusEffect } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { useStore } from 'zustand';
import type { PlanState } from '../../billing/planService';
import { servicesFor } from '../../billing/services';
import type { BillingServices } from '../../billing/services';
import { useBoard } from '../../context/BoardContext';
import { reportFailedWrite } from '../../context/toasts';

export function useBilling(): BillingServices {
  const root = use(NavigationContainerRefContext);
  return servicesFor(useBoard(), () => root?.navigate('TestStore'));
}

/** The plan as last known. The store is asked again whenever the screen comes into view. */
export function usePlan(): PlanState {
  const { plan } = useBilling();
  useFocusEffect(useCallback(() => void plan.refresh().catch(reportFailedWrite), [plan]));
  return useStore(plan.state);
}
