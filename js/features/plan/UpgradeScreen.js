import {useMutation, useQuery} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {useUser} from '../../base/api/useUser';
import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  ErrorBanner,
  Logo,
  Screen,
  showToast,
  Text,
  TitleBar,
} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {SPACING} from '../../base/theme';
import {useHasPermission} from '../workspaces/useWorkspace';
import {redeemReceipts} from './billing';
import {ProBenefits} from './ProBenefits';

export function UpgradeScreen({navigation}) {
  const {getText} = useLocale();
  const {billing} = useServices().platform;
  const user = useUser();
  const canManagePlan = useHasPermission('managePlan');

  if (user?.plan === 'pro') {
    return (
      <Screen header={<TitleBar isModal />}>
        <EmptyState
          icon="check-decagram"
          tone="success"
          title={getText('plan.successTitle')}
          message={getText('plan.proSummary')}
        >
          <Button label={getText('common.continue')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (!canManagePlan) {
    return (
      <Screen header={<TitleBar isModal />}>
        <EmptyState icon="account-key-outline" title={getText('workspaces.askAdmin')} />
      </Screen>
    );
  }
  const footer = billing.isAvailable ? (
    <PurchaseButtons userId={user?.id} />
  ) : (
    <Banner
      tone="neutral"
      icon="information-outline"
      message={getText('plan.unavailableTitle')}
      detail={getText('plan.unavailableMessage')}
    />
  );
  return (
    <Screen header={<TitleBar isModal />} footer={footer}>
      <Column gap="sm" style={styles.introduction}>
        <Logo size={72} />
        <Text variant="screenTitle" isCentered maxFontSizeMultiplier={1.5}>
          Stepwright Pro
        </Text>
        <Text color="secondaryText" isCentered>
          {getText('plan.pitch')}
        </Text>
      </Column>
      <Card>
        <ProBenefits />
      </Card>
      <Text variant="small" color="secondaryText" isCentered>
        {getText('plan.terms')}
      </Text>
    </Screen>
  );
}

function PurchaseButtons({userId}) {
  const {getText} = useLocale();
  const services = useServices();
  const {billing} = services.platform;
  const {data: price} = useQuery({queryKey: ['displayPrice'], queryFn: () => billing.getDisplayPrice()});

  async function purchasePro() {
    const receipt = await billing.purchasePro(userId);
    await redeemReceipts(services, receipt ? [receipt] : []);
  }

  async function restorePurchases() {
    const receipts = await billing.listReceipts();
    if (receipts.length === 0) {
      showToast(getText('plan.nothingToRestore'), 'info');
    }
    await redeemReceipts(services, receipts);
  }

  const purchase = useMutation({mutationFn: purchasePro});
  const restoration = useMutation({mutationFn: restorePurchases});
  const latestAction = purchase.submittedAt > restoration.submittedAt ? purchase : restoration;
  return (
    <>
      <ErrorBanner error={latestAction.error} />
      <Button
        label={price ? getText('plan.buyFor', {price}) : getText('plan.buy')}
        isLoading={purchase.isPending}
        isDisabled={restoration.isPending}
        onPress={() => purchase.mutate()}
      />
      <Button
        label={getText('plan.restore')}
        variant="text"
        size="compact"
        isLoading={restoration.isPending}
        isDisabled={purchase.isPending}
        onPress={() => restoration.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({introduction: {alignItems: 'center', paddingBottom: SPACING.md}});
