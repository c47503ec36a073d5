export interface TemplateSkill {
  name: string;
  /** What to look for, in one line. */
  guidance: string;
  weight: number;
}

/** Events and skills that a new tryout can start from. */
export interface Template {
  sport: string;
  events: { name: string; skills: TemplateSkill[] }[];
}

/** Give weight 0 to what only specialists try, so that it stays out of the average. */
export function skill(name: string, guidance: string, weight = 1): TemplateSkill {
  return { name, guidance, weight };
}
