import type { ProductId } from '@hcs/core/plan/entitlement';
import { hasPlus } from '@hcs/core/plan/status';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { Benefits } from '../../components/plus/Benefits';
import { Checkout } from '../../components/plus/Checkout';
import { Coverage } from '../../components/plus/Coverage';
import { LegalLinks } from '../../components/plus/LegalLinks';
import { ProductCard } from '../../components/plus/ProductCard';
import { useBilling, usePlan } from '../../components/plus/useBilling';
import { usePurchases } from '../../components/plus/usePurchases';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Box } from '../../components/ui/hosts';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { reportFailedWrite, showToast } from '../../context/toasts';
import { useCramped } from '../../hooks/useCramped';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/themed';
import { PAYWALL_REASONS } from './routes';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactElement {
  const t = useT();
  const palette = usePalette();
  const cramped = useCramped();
  const focused = useIsFocused();
  const { plan } = useBilling();
  const { status, products, reachable } = usePlan();
  const purchases = usePurchases();
  const unlocked = useBoardState((state) => state.docs.plan.plus);
  const [chosenId, setChosenId] = useState<ProductId>('yearly');

  // It may have come from a web address, where it can be any text.
  const reason = PAYWALL_REASONS.find((known) => known === route.params?.reason);
  const chosen = products?.find(({ id }) => id === chosenId) ?? products?.[0];
  const general =
    products?.length && products.every(({ shareable }) => shareable) ? 'paywall.forFamily' : 'paywall.forYou';

  // However Plus arrives, by a purchase, an approval, Restore or a relative, there is nothing left to sell.
  const arrival = unlocked && status && hasPlus(status) && (status.ownProduct ? 'own' : 'family');
  useEffect(() => {
    if (!arrival || !focused) return;
    showToast({ message: t(`paywall.arrived.${arrival}`) });
    navigation.goBack();
  }, [arrival, focused, navigation, t]);

  const restore = (
    <Button kind="plain" label={t('restore.action')} disabled={purchases.busy} onPress={purchases.restore} />
  );
  const checkout = (
    <>
      {chosen && status && <Checkout product={chosen} status={status} purchases={purchases} />}
      <LegalLinks />
    </>
  );

  return (
    <Screen header={<TopBar closes action={!cramped && restore} />} footer={!cramped && checkout}>
      <PageTitle eyebrow={t('paywall.plus')} title={t(reason ? `paywall.${reason}.title` : general)} />
      <Benefits first={reason} />
      {chosen ? (
        <>
          <Box role="radiogroup" aria-label={t('paywall.plans')} style={styles.products}>
            {products?.map((product) => (
              <ProductCard
                key={product.id}
                product={product}
                chosen={product === chosen}
                onChoose={() => setChosenId(product.id)}
              />
            ))}
          </Box>
          <Coverage shareable={chosen.shareable} onRestore={purchases.restore} />
        </>
      ) : reachable === null ? (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('yourPlan.unreachable.title')}
          message={t('paywall.noPrices')}
          action={{ label: t('common.retry'), run: () => plan.refresh().catch(reportFailedWrite) }}
        />
      )}
      {cramped && checkout}
      {cramped && restore}
    </Screen>
  );
}

const styles = StyleSheet.create({ products: { gap: space.xs } });
