import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { resetAllData } from '../../actions/reset';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function ResetRow(): ReactElement {
  const t = useT();
  const board = useBoard();
  const root = useNavigation().getParent();
  const { run } = useAction();
  const inHousehold = useBoardState((state) => state.docs.household !== null);
  const [asking, setAsking] = useState(false);

  const reset = async (): Promise<void> => {
    await resetAllData(board);
    // Otherwise onboarding would end on the tab that the user left.
    root?.setParams({ screen: 'Home' });
  };

  return (
    <>
      <Row icon="trash-outline" tone="danger" title={t('settings.reset')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('settings.resetTitle')}
          message={t('settings.resetMessage')}
          confirmLabel={t('settings.resetConfirm')}
          onConfirm={() => run(reset)}
          onClose={() => setAsking(false)}
        >
          {inHousehold && <Text tone="second">{t('settings.resetHousehold')}</Text>}
          <Text tone="second">{t('settings.resetPurchases')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
