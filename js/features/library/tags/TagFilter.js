import {useState} from 'react';
import {View} from 'react-native';
import {ChoiceRow, IconButton, Sheet} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {describeTag} from '../../sops/tags/useTags';

/** The header's button that chooses one of `tags`, or none. */
export function TagFilter({tags, selectedTag, onSelect}) {
  const {getText} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const title = getText('tags.filter');

  function selectTag(tagId) {
    setIsOpen(false);
    onSelect(tagId);
  }

  return (
    <>
      <IconButton
        icon={selectedTag ? 'tag' : 'tag-outline'}
        label={title}
        color={selectedTag ? 'header' : 'onHeader'}
        background={selectedTag ? 'onHeader' : 'headerControl'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={title} hasPadding={false}>
        <View role="radiogroup" aria-label={title}>
          <ChoiceRow label={getText('tags.allSops')} isChecked={!selectedTag} onPress={() => selectTag(null)} />
          {tags.map((tag) => (
            <ChoiceRow
              key={tag.id}
              label={tag.name}
              value={describeTag(tag, getText)}
              isChecked={tag === selectedTag}
              onPress={() => selectTag(tag.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
