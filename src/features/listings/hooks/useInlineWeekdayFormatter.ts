import { useFormatters, useLanguage } from '@/i18n';

/** Returns a function that names a weekday inside a sentence, where only English capitalizes it. */
export function useInlineWeekdayFormatter(): (isoWeekday: number) => string {
  const language = useLanguage();
  const { formatWeekday } = useFormatters();
  return (isoWeekday) => {
    const weekday = formatWeekday(isoWeekday);
    return language === 'en' ? weekday : weekday.toLowerCase();
  };
}
