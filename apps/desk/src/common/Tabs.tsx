interface TabsProps<Choice> {
  label: string;
  choices: readonly Choice[];
  chosen: Choice;
  wordsOf(choice: NoInfer<Choice>): string;
  onChoose(choice: NoInfer<Choice>): void;
}

export const Tabs = <Choice,>({
  label,
  choices,
  chosen,
  wordsOf,
  onChoose,
}: TabsProps<Choice>) => (
  <div className="tabs" role="group" aria-label={label}>
    {choices.map(choice => (
      <button
        key={wordsOf(choice)}
        aria-pressed={choice === chosen}
        onClick={() => onChoose(choice)}>
        {wordsOf(choice)}
      </button>
    ))}
  </div>
);
