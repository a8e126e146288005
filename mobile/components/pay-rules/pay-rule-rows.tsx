import { LIMITS, termsOn } from '@tallyshift/core';
import { Row, RowGroup, StatusPill } from '@/components/ui';
import { useToday } from '@/hooks/use-now';
import { useMember } from '@/hooks/use-standing';
import { showDate } from '@/lib/display';
import { RULE_WORDS, type OptionalRule } from '@/lib/time/pay-rule-words';

const RULES = Object.keys(RULE_WORDS) as OptionalRule[];

/** Today's rules, and all dated ones once they have ever changed. */
export function PayRuleRows({ onOpen }: { onOpen: (rule: OptionalRule) => void }) {
  const { payRules } = useMember().company;
  const today = useToday();
  const history = payRules
    .map((rules) => ({
      from: rules.from,
      detail: Object.values(RULE_WORDS)
        .map(({ label, show }) => `${label}: ${show(rules)}`)
        .join('\n'),
    }))
    // The week start is dated in the same list.
    .filter(({ detail }, index, all) => detail !== all[index - 1]?.detail);
  const pillOf = (from: string) =>
    from > today ? (
      <StatusPill label="Planned" tone="accent" />
    ) : (
      from === termsOn(history, today).from && <StatusPill label="Now" tone="success" />
    );
  return (
    <>
      <RowGroup footnote="Daily overtime always counts, beyond each person’s daily norm.">
        {RULES.map((rule) => {
          const { icon, label, show } = RULE_WORDS[rule];
          const detail = show(termsOn(payRules, today));
          return <Row key={rule} {...{ icon, label, detail }} onPress={() => onOpen(rule)} />;
        })}
      </RowGroup>
      {history.length > 1 && (
        <RowGroup caption="History">
          {[...history].reverse().map(({ from, detail }) => (
            <Row
              key={from}
              label={`From ${from === LIMITS.firstDate ? 'the beginning' : showDate(from)}`}
              detail={detail}
              trailing={pillOf(from)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
