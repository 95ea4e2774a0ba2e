import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/fields/FieldMessage';
import { Section } from '@/components/layout/Section';
import { OptionList } from '@/components/sheets/OptionSheet';
import { describeQuestions } from '@/i18n/describeImport';
import { useLocalizer } from '@/state/appContext';
import { useSettings } from '@/state/useSettings';
import { spacing } from '@/theme/tokens';

import type { ImportSetup } from './useImportSetup';

/** An inferred answer is shown too, already selected, so that the seller can correct it. */
export function QuestionSections({
  setup: { catalog, answers, setAnswers },
}: {
  setup: ImportSetup;
}) {
  const localizer = useLocalizer();
  const { currency } = useSettings();
  const questions = describeQuestions(catalog.questions, currency, localizer);
  return questions.map(({ topic, title, options, inferredAnswer }) => (
    <Section key={topic} title={title}>
      <OptionList
        title={title}
        options={options}
        value={answers[topic] ?? inferredAnswer ?? undefined}
        onChange={(answer) => setAnswers({ ...answers, [topic]: answer })}
      />
      {catalog.unansweredTopics.includes(topic) && (
        <View style={styles.message}>
          <FieldMessage error={localizer.t('catalog.questions.unanswered')} />
        </View>
      )}
    </Section>
  ));
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xs } });
