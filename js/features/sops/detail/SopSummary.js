import {StyleSheet} from 'react-native';
import {Chip, Column, Row, Text} from '../../../base/components';
import {formatDuration, useLocale} from '../../../base/i18n';
import {ToolChips} from '../ToolChips';

export function SopSummary({sop}) {
  const {getText} = useLocale();
  const facts = [
    getText('common.stepCount', {count: sop.steps.length}),
    formatDuration(sop.durationSec),
    getText('sops.history.revision', {number: sop.revision}),
  ];
  return (
    <>
      <Column gap="xs">
        <Text variant="heading">{sop.title}</Text>
        {sop.steps.length > 0 && (
          <Row gap="xs" isWrapping style={styles.facts}>
            <Text variant="small" color="secondaryText">
              {facts.join(' · ')}
            </Text>
            {sop.reviewedAt ? (
              <Chip label={getText('sops.detail.reviewed')} icon="check-decagram" tone="success" />
            ) : (
              <Chip label={getText('sops.detail.aiDraft')} icon="creation" tone="warning" />
            )}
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
