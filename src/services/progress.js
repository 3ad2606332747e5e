import { countConsecutiveDays, countLongestStreak, listPracticeDates } from '../db/practiceDays';
import { summarizeSessionLogs } from '../db/sessionLogs';
import { addLocalDays, parseLocalDate } from '../domain/localDate';
import { getStreakEndRange } from '../domain/streak';

const MOOD_WINDOW_DAYS = 30;

export function createProgress({ database }) {
  async function getStreak(today) {
    const recentDates = await listPracticeDates(database, getStreakEndRange(today));
    const endDates = recentDates.filter((date) => !recentDates.includes(addLocalDays(date, 1)));
    const lengths = await Promise.all(endDates.map((date) => countConsecutiveDays(database, date)));
    return Math.max(0, ...lengths);
  }

  return {
    getStreak,

    /** The week starts on Sunday. `averageMood` covers the last 30 days and may be null. */
    async getSummary(today) {
      const weekStart = addLocalDays(today, -parseLocalDate(today).getDay());
      const moodStart = addLocalDays(today, 1 - MOOD_WINDOW_DAYS);
      const [streak, longestStreak, week, moodWindow] = await Promise.all([
        getStreak(today),
        countLongestStreak(database),
        summarizeSessionLogs(database, { firstDate: weekStart, lastDate: today }),
        summarizeSessionLogs(database, { firstDate: moodStart, lastDate: today }),
      ]);
      return {
        streak,
        longestStreak,
        weekMinutes: Math.round(week.totalSec / 60),
        averageMood: moodWindow.averageMood,
      };
    },

    /** @param {string} month `YYYY-MM` */
    listPracticeDates: (month) =>
      listPracticeDates(database, { firstDate: `${month}-01`, lastDate: `${month}-31` }),
  };
}
