import { choice, measured, outOf, positions, profile, skill, type Template } from './template';

export const volleyball: Template = {
  sport: 'Volleyball',
  events: [
    {
      name: 'Serving',
      skills: [
        outOf(5, 'Serves in', 'How many of five go over the net and in'),
        skill('Power', 'Flat, deep serve that is hard to pass'),
      ],
    },
    {
      name: 'Ball control',
      skills: [
        skill('Passing', 'Feet to the ball, quiet platform, angled to the target'),
        skill('Setting', 'Hands up early, clean release, a ball that can be hit'),
      ],
    },
    {
      name: 'At the net',
      skills: [
        skill('Approach', 'Correct footwork and arm swing, timed to the set'),
        skill('Hitting', 'Reaches high, snaps the wrist, keeps it in the court'),
        skill('Blocking', 'Lines up with the hitter, jumps on time, stays off the net'),
        measured('in', 'Vertical jump', 'Highest touch with an approach, less the standing reach'),
      ],
    },
    {
      name: 'Game play',
      skills: [
        skill('Movement', 'Low and ready, reads the play, goes for every ball'),
        skill('Communication', 'Calls the ball early and loudly; lifts teammates'),
      ],
    },
    profile(
      choice('Hitting hand', 'Right', 'Left'),
      positions('Setter', 'Outside', 'Middle', 'Opposite', 'Libero'),
    ),
  ],
};
