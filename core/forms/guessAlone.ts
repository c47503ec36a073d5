import { LIMITS } from '../fields/limits';
import { readLabel, wordCount } from './label';
import type { Part } from './lines';
import { bandsIn, statesScale } from './scaleKey';
import { trailingTraits } from './traits';

// What a text says about itself, whatever stands around it.

const PAPERWORK =
  /^(?:(?:(?:player|athlete|child|candidate|coach|evaluator|judge|parent)(?:['’]?s)?|first|last|full|jersey|shirt|bib|pinnie|tryout|additional|general|overall|other|name|surname|number|no\.?|#|date|of birth|birth ?(?:date|year)|dob|age|group|grade|division|team|school|phone|e-?mail|signature|initials|comments?|notes?|remarks)[ /]?)+(?:$|[:_\t])|^page \d+|^[^:]+: +[^:]+:[\s/_]*$|^skills?\s+score/i;
/** Words of that list which can also name an event or a skill. */
const HEADING = /^(?:general|overall|other|additional|team|group|first|last):?$|^team player/i;
const TOTAL = /^(?:\S+ )?(?:sub-?)?totals?(?: (?:score|points|possible|marks|\d+))*$/i;
const LONG_STEP = /^(?:Score of \d+|Level \d+:?|\d+[-–]\d+) [A-Z]\S* [a-z]/;
const TITLE =
  /\b(try-?outs?|evaluations?|assessment|score ?(sheet|card)s?|rubric|league|20\d\d)\b/i;

/** "Name: ______", "Comments" and the like. */
export const isPaperwork = (text: string): boolean => PAPERWORK.test(text) && !HEADING.test(text);

export const isTitle = (text: string): boolean => TITLE.test(text);

/** A sentence, a lead-in or an aside. "Contact: finds the barrel." starts with a name, so is not. */
export function isProse(text: string): boolean {
  const { name } = readLabel(text);
  if (/^\([^]*\)$/.test(text) || name.length > LIMITS.skillName) return true;
  if (text.endsWith(';')) return false;
  return wordCount(name) > (/[.!?]["”]?$/.test(name) ? 3 : /[.:]$|\. [A-Z]/.test(text) ? 6 : 12);
}

/** `undefined` for a text that may name or describe an event or a skill. */
export function partAlone(text: string): Part | undefined {
  const { name } = readLabel(text);
  const { before, bands } = bandsIn(text);
  if (TOTAL.test(name)) return /^(grand |overall )?total/i.test(name) ? 'total' : 'leftOut';
  if (statesScale(text)) return 'key';
  if (trailingTraits(text.replace(/[\s_()☐□○]+/g, ' ').trim())) return 'scoring';
  if ((!before && bands[0]) || LONG_STEP.test(text)) return 'step';
  return isPaperwork(text) || !/\p{L}/u.test(text) ? 'leftOut' : undefined;
}
