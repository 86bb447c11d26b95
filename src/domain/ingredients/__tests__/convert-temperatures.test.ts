import { convertTemperatures } from '../convert-temperatures';
import { UNIT_SYSTEMS } from '../unit-system';

describe('convertTemperatures', () => {
  it.each([
    ['Heat to 375 °F.', 'Heat to 191°C.'],
    ['Heat to 375ºF', 'Heat to 191°C'],
    ['Heat to 375℉', 'Heat to 191°C'],
    ['Heat to 375*F', 'Heat to 191°C'],
    ['heat to 375f', 'heat to 191°C'],
    ['Heat to 375 deg. F now', 'Heat to 191°C now'],
    ['Use a 375-degree Fahrenheit oven', 'Use a 191°C oven'],
    ['Fry at 350-375°F', 'Fry at 177-191°C'],
    ['Fry at 350°-375°F', 'Fry at 177°-191°C'],
    ['Fry at 350°F-375°F', 'Fry at 177°C-191°C'],
    ['Hold between 350 and 375 degrees F', 'Hold between 177 and 191°C'],
    ['Lower from 500 to 250°F', 'Lower from 260 to 121°C'],
    ['Avoid 40-140°F', 'Avoid 4-60°C'],
    ['Avoid 40 to 140°F', 'Avoid 4 to 60°C'],
    ['Set oven 2 to 375°F', 'Set oven 2 to 191°C'],
    ['Use gas 5 or 375°F', 'Use gas 5 or 191°C'],
    ['Sear at 450°F, followed by 300°F', 'Sear at 232°C, followed by 149°C'],
    ['Freeze at 0°F', 'Freeze at -18°C'],
    ['Chill to 31.5°F', 'Chill to 0°C'],
    ['Bake at 425°F (220°C). Finish at 300°F.', 'Bake at 425°F (220°C). Finish at 149°C.'],
  ])('converts %j to Celsius', (stepText, expected) => {
    expect(convertTemperatures(stepText, 'metric')).toBe(expected);
  });

  it.each([
    ['Heat to 200C/180C fan/gas 6.', 'Heat to 392°F/356°F fan/gas 6.'],
    ['Cook at 62,5 °C', 'Cook at 145°F'],
    ['Proof at 25 C overnight', 'Proof at 77°F overnight'],
    ['Freeze (-18°C)', 'Freeze (0°F)'],
    ['Store at −20 to −10°C', 'Store at -4 to 14°F'],
    ['Bei 200 Grad Celsius backen', 'Bei 392°F backen'],
  ])('converts %j to Fahrenheit', (stepText, expected) => {
    expect(convertTemperatures(stepText, 'us')).toBe(expected);
  });

  it.each([
    'Heat to 375 degrees.',
    'Stir in 1 1/2 C sugar.',
    'Add the eggs to 2C flour.',
    'Raise the heat by about 10-20°C.',
    'Raise the heat by 10°C to 20°C.',
    'Set a fan oven 25°F lower.',
    'Heat to 190C/375F.',
    'Heat to 375° F. (190° C.).',
    'Heat to 1,000°F.',
    '',
  ])('leaves %j unchanged in every system', (stepText) => {
    for (const unitSystem of UNIT_SYSTEMS) expect(convertTemperatures(stepText, unitSystem)).toBe(stepText);
  });

  it.each(['original', 'us'] as const)('leaves Fahrenheit as typed in the %s system', (unitSystem) => {
    expect(convertTemperatures('Heat to 375 degrees F.', unitSystem)).toBe('Heat to 375 degrees F.');
  });
});
