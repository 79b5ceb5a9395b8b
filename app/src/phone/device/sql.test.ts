import { sql } from './sql.ts';

test("a nested statement's parameters keep their place among the others", () => {
  const condition = sql`code = ${"O'Neil?"}`;

  expect(sql`select ${null} from assets where ${condition} limit ${5}`).toEqual({
    text: 'select ? from assets where code = ? limit ?',
    params: [null, "O'Neil?", 5],
  });
});
