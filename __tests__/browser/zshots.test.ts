import { exerciseOn, settled } from '../support/inspect';
import { takeTest } from '../support/placement';
import { useSite } from '../support/site';
import { course } from '../support/course';
const site = useSite();
test.each(['light','dark'])('shots %s', async colorScheme => {
  const l = await site.open({colorScheme}); const {page,press}=l; let n=10;
  const shot=async()=>{await settled(page);await page.waitForTimeout(300);await page.screenshot({path:`/tmp/pl-shots/${colorScheme}-${n++}.png`})};
  await l.signUp(); await shot(); await press('I already know some'); await page.getByText('Find your place').waitFor(); await shot();
  await press('Start the test'); let i=0;
  const result = page.getByRole('button', { name: /^(Stay where I am|Back to my lessons)$/ });
  const on=async()=>{await result.or(page.getByRole('button', { name: "I don't know" })).waitFor(); if([0,2,4].includes(i++))await shot(); return (await result.isVisible())?undefined:exerciseOn(page)};
  await takeTest(l,on,3); await shot(); await press('Start at unit 4'); await page.getByText(/XP today/).waitFor();
  await page.goto('/course'); await settled(page); await page.mouse.move(200,400); await page.mouse.wheel(0,-400); await shot(); await page.mouse.wheel(0,900); await shot();
  await page.goto('/progress'); await page.getByText('Lessons done').scrollIntoViewIfNeeded(); await page.mouse.wheel(0,300); await shot();
  await page.goto('/placement/'+course().units[5].id); await press('Start the test'); await takeTest(l,on,0); await shot();
});
