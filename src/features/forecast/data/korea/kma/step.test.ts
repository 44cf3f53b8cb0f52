import { periodOf } from '@/features/forecast/data/korea/kma/step';

test.each([
  ['강수없음', 0],
  ['-', 0],
  [null, 0],
  ['0', 0],
  ['1mm 미만', 0.5],
  ['1.0mm미만', 0.5],
  ['1.0mm', 1],
  ['29.9mm', 29.9],
  ['30.0~50.0mm', 40],
  ['50.0mm 이상', 50],
  ['-999', null],
  ['900', null],
  ['', null],
  ['많음', null],
  [undefined, null],
])('the rain text %j is %s mm', (PCP, precipMm) => {
  expect(periodOf({ PCP, SNO: '적설없음' }, false).precipMm).toBe(precipMm);
});

test('snow counts by its water, which is estimated only where no rain figure is given', () => {
  expect(periodOf({ PCP: '2.0mm', SNO: '3.1cm' }, false).precipMm).toBe(2);
  expect(periodOf({ PCP: '강수없음', SNO: '0.5cm 미만' }, false).precipMm).toBe(0.25);
});

test.each([
  [{ SKY: '1', PTY: '0' }, 'clear'],
  [{ SKY: '3', PTY: '0' }, 'mostlyCloudy'],
  [{ SKY: '4', PTY: '0' }, 'cloudy'],
  [{ SKY: '-999', PTY: '-999' }, null],
  [{ SKY: '1', PTY: '1', PCP: '1mm 미만' }, 'lightRain'],
  [{ PTY: '1', PCP: '3.0mm' }, 'rain'],
  [{ PTY: '1', PCP: '15.0mm' }, 'heavyRain'],
  [{ PTY: '2' }, 'sleet'],
  [{ PTY: '3', SNO: '0.5cm 미만' }, 'lightSnow'],
  [{ PTY: '3', SNO: '0.7cm' }, 'snow'],
  [{ PTY: '3', SNO: '5.0cm 이상' }, 'heavySnow'],
  [{ PTY: '4' }, 'rainShowers'],
])('%j shows as %s', (step, symbol) => {
  expect(periodOf(step, false).symbol).toBe(symbol);
});

test.each([
  [{ PTY: '0', SKY: '1', PCP: '0', SNO: '0' }, 0, 'clear'],
  [{ PTY: '1', PCP: '1' }, null, 'lightRain'],
  [{ PTY: '1', PCP: '2' }, null, 'rain'],
  [{ PTY: '1', PCP: '3' }, null, 'heavyRain'],
  [{ PTY: '3', PCP: '0', SNO: '1' }, null, 'snow'],
  [{ PTY: '3', PCP: '1', SNO: '2' }, null, 'heavySnow'],
])('the codes %j give a strength and never an amount', (step, precipMm, symbol) => {
  expect(periodOf(step, true)).toEqual({ precipMm, symbol });
});
