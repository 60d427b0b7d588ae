import { ThemeProvider } from '@shopify/restyle';
import { render, screen } from '@testing-library/react-native';
import { wcagContrast } from 'culori';
import { StyleSheet } from 'react-native';
import { MIN_TEXT_CONTRAST, THEME_CASES } from '../../../tests/support/colors';
import { Badge } from '../badge';
import { Banner } from '../banner';
import { Button } from '../button';
import { Chip } from '../chip';
import { ListRow } from '../list-row';
import { Box } from '../primitives';
import { ScoreRing } from '../score-ring';
import { StatCard } from '../stat-card';
import { Stepper } from '../stepper';
import { TextField } from '../text-field';
import { type Tone, TONE_COLORS } from './tones';

type Element = ReturnType<typeof screen.getByText>;

const action = { label: 'Action', onPress: jest.fn() };

function SharedComponents() {
  return (
    <>
      {(['primary', 'secondary', 'neutral', 'danger', 'text'] as const).map((variant) => (
        <Button key={variant} {...action} label={`${variant} button`} variant={variant} />
      ))}
      {(Object.keys(TONE_COLORS) as Tone[]).map((tone) => (
        <Box key={tone}>
          <Badge label={`${tone} badge`} tone={tone} />
          <Banner title={`${tone} banner`} message="Message" tone={tone} action={action} />
        </Box>
      ))}
      <Chip {...action} label="Chip" />
      <Chip {...action} label="Selected chip" isSelected />
      <Chip {...action} label="Selected filter" isSelected isFilter />
      <ListRow title="Row" subtitle="Subtitle" />
      <ScoreRing grade="C" />
      <StatCard label="Statistic" value="1" caption="Caption" />
      <Stepper label="Stepper" value={2} minimum={1} maximum={3} onChange={jest.fn()} />
      <TextField label="Field" hint="Hint" />
      <TextField label="Field" error="Error" />
    </>
  );
}

function findBackgroundColor(element: Element): string {
  const color = StyleSheet.flatten(element.props.style)?.backgroundColor;
  return color && color !== 'transparent' ? color : findBackgroundColor(element.parent!);
}

test.each(THEME_CASES)('the text of the shared components reaches WCAG AA in $name', ({ theme }) => {
  render(
    <ThemeProvider theme={theme}>
      {(['background', 'card'] as const).map((surface) => (
        <Box key={surface} backgroundColor={surface}>
          <SharedComponents />
        </Box>
      ))}
    </ThemeProvider>,
  );

  const texts = screen.getAllByText(/./, { includeHiddenElements: true }).map((element) => ({
    text: element.props.children,
    contrast: wcagContrast(StyleSheet.flatten(element.props.style).color, findBackgroundColor(element)),
  }));

  expect(texts.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
});
