import { sampleResponse } from '../../test/fake-world';
import { at, ZONE } from '../../test/situations';
import { describeReply } from './describe-reply';

const norway = () => sampleResponse('api.met.no', at(6)).text();

test('prints the advice and the week of a MET Norway reply', async () => {
  const text = describeReply(await norway(), ZONE);
  expect(text).toContain('Bring: Umbrella · Rain from 3 PM · 2.5 mm over 3 hours');
  expect(text.match(/^ {2}2027-01-\d\d/gm)).toHaveLength(7);
});

test('reads a KMA reply', async () => {
  const query =
    'serviceKey=k&dataType=JSON&pageNo=1&numOfRows=1000&base_date=20270107&base_time=0500&nx=60&ny=127';
  const url = `https://apis.data.go.kr/1360000/VilageFcstInfoService_2.0/getVilageFcst?${query}`;
  const text = describeReply(await sampleResponse(url, at(6)).text(), 'Asia/Seoul');
  expect(text).toContain('(KMA) · 2027-01-07 6 AM in Asia/Seoul');
});

test.each(['15:10', '2027-01-07 15:10', '2027-01-07T14:10:00Z', '2027-01-07T23:10+09:00'])(
  'takes the time as %s',
  async (time) => {
    expect(describeReply(await norway(), ZONE, time)).toContain(
      '2027-01-07 3:10 PM in Europe/Oslo',
    );
  },
);

test('names what is wrong with a zone or a time', async () => {
  const reply = await norway();
  expect(() => describeReply(reply, 'Mars/Olympus')).toThrow('Mars/Olympus');
  expect(() => describeReply(reply, ZONE, 'teatime')).toThrow('"teatime" is not a time');
  expect(() => describeReply(reply, ZONE, '2028-01-01T07:00')).toThrow('does not cover');
});
