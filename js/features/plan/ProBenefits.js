import {Column, IconBadge, Row, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';

const BENEFITS = [
  {icon: 'infinity', titleKey: 'plan.unlimitedTitle', messageKey: 'plan.unlimitedMessage'},
  {icon: 'clipboard-check-outline', titleKey: 'plan.assessTitle', messageKey: 'plan.assessMessage'},
  {icon: 'table-account', titleKey: 'plan.matrixTitle', messageKey: 'plan.matrixMessage'},
];

export function ProBenefits() {
  const {getText} = useLocale();
  return (
    <Column gap="lg">
      {BENEFITS.map(({icon, titleKey, messageKey}) => (
        <Row key={icon} gap="md">
          <IconBadge icon={icon} size={44} />
          <Column isFlexible>
            <Text variant="title">{getText(titleKey)}</Text>
            <Text variant="small" color="secondaryText">
              {getText(messageKey)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
