import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip, Column, Row, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {selectHasChanges} from '../editor/draftsSlice';
import {PublishingChips} from '../publishing/PublishingChips';
import {ToolChips} from '../ToolChips';

export function SopSummary({sop}) {
  const {getText} = useLocale();
  const hasChanges = useSelector((state) => selectHasChanges(state, sop.id));
  const facts = [
    sop.documentNumber,
    getText('common.stepCount', {count: sop.steps.length}),
    getText('sops.history.revision', {number: sop.revision}),
  ];
  return (
    <>
      <Column gap="xs">
        <Text variant="heading">{sop.title}</Text>
        {sop.steps.length > 0 && (
          <Row gap="xs" isWrapping style={styles.facts}>
            <Text variant="small" color="secondaryText">
              {facts.filter(Boolean).join(' · ')}
            </Text>
            <Row gap="xs" isWrapping>
              {hasChanges && <Chip label={getText('sops.detail.unsavedChanges')} icon="pencil-outline" tone="info" />}
              <PublishingChips sop={sop} />
            </Row>
          </Row>
        )}
      </Column>
      {sop.purpose ? <Text>{sop.purpose}</Text> : null}
      {sop.description && sop.description !== sop.purpose ? (
        <Text variant="small" color="secondaryText">
          {sop.description}
        </Text>
      ) : null}
      <ToolChips tools={sop.tools} />
    </>
  );
}

const styles = StyleSheet.create({facts: {justifyContent: 'space-between'}});
