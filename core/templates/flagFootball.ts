import { positions, profile, skill, timed, type Template } from './template';

export const flagFootball: Template = {
  sport: 'Flag football',
  events: [
    {
      name: 'Athleticism',
      skills: [
        skill('Speed', 'Bursts off the line and runs through the finish'),
        skill('Agility', 'Cuts sharply both ways without slowing down'),
        timed('20-yard dash', 'From the first movement to the chest crossing the line'),
        timed('Shuttle 5-10-5', 'A hand touches each line before the turn'),
      ],
    },
    {
      name: 'Offense',
      skills: [
        skill('Catching', 'Looks the ball in and catches with the hands'),
        skill('Route running', 'Right depth, sharp break, turns for the ball on time'),
        skill('Ball carrying', 'Sees the gap and gets upfield without guarding the flags'),
      ],
    },
    {
      name: 'Defense',
      skills: [
        skill('Flag pulling', 'Breaks down, watches the hips, grabs near the belt'),
        skill('Coverage', 'Backpedals in balance, stays close, breaks on the ball'),
      ],
    },
    {
      name: 'Throwing',
      skills: [
        skill('Accuracy', 'Steps at the target and leads a moving receiver'),
        skill('Arm strength', 'Tight spiral that carries downfield'),
      ],
    },
    profile(positions('Quarterback', 'Receiver', 'Running back', 'Center', 'Defense')),
  ],
};
