import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardForm } from './CardForm';
import { useIsOffline } from '../../hooks/useConnectivity';
import type { PaymentMethodState } from '../../hooks/usePaymentMethod';
import { findCardBrand } from '../../utils/card';
import { OptionCard, Section, Sheet } from '../ui';

interface PaymentMethodsProps {
  methodState: PaymentMethodState;
  /** The label of the form's Pay button. */
  payLabel: string;
  /** Further options. */
  children?: ReactNode;
}

/** The card and Google Pay options, with the sheet in which the card is typed. */
export function PaymentMethods({
  methodState,
  payLabel,
  children,
}: PaymentMethodsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { method, selectMethod, card, cardSheet } = methodState;
  const cardSubtitle = card
    ? t('checkout.card.ending', { brand: findCardBrand(card.number), last4: card.number.slice(-4) })
    : t('checkout.card.prompt');

  return (
    <Section title={t('checkout.payWith')}>
      <OptionCard
        icon="card-outline"
        title={t('checkout.methods.card')}
        subtitle={cardSubtitle}
        isSelected={method === 'card'}
        onPress={() => selectMethod('card')}
      />
      {methodState.isGooglePayAvailable && (
        <OptionCard
          icon="logo-google"
          title={t('checkout.methods.google_pay')}
          isSelected={method === 'google_pay'}
          onPress={() => selectMethod('google_pay')}
        />
      )}
      {children}
      <Sheet isOpen={cardSheet.isOpen} onClose={cardSheet.close} title={t('checkout.card.title')}>
        <CardForm
          initialValues={cardSheet.values}
          submitLabel={cardSheet.paysOnSubmit ? payLabel : t('checkout.card.use')}
          isSubmitDisabled={cardSheet.paysOnSubmit && isOffline}
          onChange={cardSheet.setValues}
          onSubmit={cardSheet.submit}
        />
      </Sheet>
    </Section>
  );
}
