const eras = [
  { name: '令和', firstYear: 2019 },
  { name: '平成', firstYear: 1989 },
  { name: '昭和', firstYear: 1926 },
  { name: '大正', firstYear: 1912 },
  { name: '明治', firstYear: 1868 },
];

/** Returns the year's Japanese era names: two for a year in which the era changed. */
export function formatEraYear(year: number): string {
  return eras
    .filter((era, index) => year >= era.firstYear && year <= (eras[index - 1]?.firstYear ?? year))
    .map(era => `${era.name}${year === era.firstYear ? '元' : year - era.firstYear + 1}年`)
    .reverse()
    .join('・');
}
