import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useDebounce} from 'use-debounce';
import {previewOutline} from '../../base/api/sops';
import {Banner, Card, Column, FormField, Row, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {MAX_STEP_COUNT} from '../../base/limits';
import {useServices} from '../../base/ServicesContext';

const PREVIEW_DELAY_MS = 400;
const MAX_OUTLINE_LENGTH = 20000;
// With at most MAX_STEP_COUNT lines, a text of this length is within every limit of the server's parser.
const MAX_UNCHECKED_LENGTH = 2000;

export const cleanOutline = (text) => text.replaceAll('\0', '').trimEnd();

const getPreviewQuery = (api, text) => ({queryKey: ['outlinePreview', text], queryFn: () => previewOutline(api, text)});

const needsServerCheck = (text) => text.length > MAX_UNCHECKED_LENGTH || text.match(/\S.*/g).length > MAX_STEP_COUNT;

/** The form's field `outline`, above the steps that the server reads in it. A short outline is valid offline too. */
export function OutlineField({control, isRequired = false, ...fieldProps}) {
  const {getText, getErrorText} = useLocale();
  const {api, queryClient} = useServices();

  async function validateOutline(value) {
    const text = cleanOutline(value);
    if (text === '') {
      return !isRequired || getText('imports.outlineRequired');
    }
    if (text.length > MAX_OUTLINE_LENGTH) {
      return getText('recording.descriptionLength', {max: MAX_OUTLINE_LENGTH});
    }
    if (!needsServerCheck(text)) {
      return true;
    }
    return queryClient.fetchQuery(getPreviewQuery(api, text)).then(
      () => true,
      (error) => (error.status === 400 ? getErrorText(error) : getText('imports.outlineNeedsConnection')),
    );
  }

  return (
    <>
      <FormField
        control={control}
        name="outline"
        label={getText(isRequired ? 'imports.outlineLabel' : 'imports.optionalOutlineLabel')}
        hint={getText('imports.outlineHint')}
        rules={{validate: validateOutline}}
        inputStyle={styles.input}
        multiline
        {...fieldProps}
      />
      <OutlinePreview control={control} />
    </>
  );
}

function OutlinePreview({control}) {
  const {getText} = useLocale();
  const {api} = useServices();
  const [text] = useDebounce(cleanOutline(useWatch({control, name: 'outline'})), PREVIEW_DELAY_MS);
  const isPreviewed = text !== '' && text.length <= MAX_OUTLINE_LENGTH;
  const {data} = useQuery({...getPreviewQuery(api, text), enabled: isPreviewed, placeholderData: keepPreviousData});
  if (!isPreviewed || !data) {
    return null;
  }
  if (data.steps.length === 0) {
    return <Banner icon="alert-outline" message={getText('imports.noSteps')} />;
  }
  return (
    <Card>
      <Column gap="md">
        <Text role="heading" variant="label" color="info">
          {getText('imports.stepsFound', {count: data.steps.length})}
        </Text>
        {data.introduction !== '' && (
          <Text variant="small" color="secondaryText">
            {data.introduction}
          </Text>
        )}
        {data.steps.map(({title, detail}, index) => (
          <Row key={index} style={styles.step}>
            <Text variant="label" color="info" style={styles.number}>
              {index + 1}
            </Text>
            <Column isFlexible>
              <Text variant="label">{title}</Text>
              {detail !== '' && (
                <Text variant="small" color="secondaryText">
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 132, maxHeight: 220},
  step: {alignItems: 'flex-start'},
  number: {minWidth: 20},
});
