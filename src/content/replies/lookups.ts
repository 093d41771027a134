import { linkLesson, LOG, PROGRESS, type TopicReplies } from './reply';

export const ASK_DRINK: TopicReplies = {
  replies: [
    {
      text: 'Sizes and recipes vary, so the label has the last word. Read it for the whole container.',
    },
    { text: "A bigger size is a bigger dose. Check the label before you trust anybody's figure." },
    {
      text: 'I drank cans for years without reading that line on the label. Make it the first thing you read.',
      actions: [linkLesson('dose')],
    },
  ],
  reasons: [
    {
      text: 'Because makers change the recipe by country and by year. My list is a guide. The label is the fact.',
    },
  ],
  alternatives: [
    {
      text: 'Then go by the label. Add it in Me, under Custom drinks, and the log will use your figure.',
    },
  ],
};

export const ASK_YESTERDAY: TopicReplies = {
  figures: [
    {
      when: ['isFirstDay'],
      text: "This is your first day, so there's no yesterday on the record.",
    },
    { text: "Yesterday's log shows {yesterdayCans}, against a target of {yesterdayTarget}." },
    { text: 'Its caffeine came to {yesterdayMg}.' },
    { when: ['wasYesterdayOver'], text: 'That day counts as a slip.' },
    { unless: ['wasYesterdayOver', 'isFirstDay'], text: 'That day closed clean.' },
  ],
  replies: [
    {
      when: ['wasYesterdayOver', 'isClean'],
      text: 'Today is still clean. Name what set it off, and stay clear of that.',
    },
    {
      unless: ['isFirstDay'],
      text: 'The other days are on the calendar in Progress. Look, then get back to today.',
      actions: [PROGRESS],
    },
    { text: "Today's the one you can still change. Get to work on it." },
    {
      text: "If a drink is missing, log it with the real time. I can only count what I'm told.",
      actions: [LOG],
    },
    { text: "Days don't lend to each other. Stick to today's number." },
  ],
  reasons: [{ text: 'Because I go by the record. Each day is judged against the target it had.' }],
  alternatives: [
    {
      text: 'Then check it yourself. Open Progress and tap the day to see what was logged.',
      actions: [PROGRESS],
    },
  ],
};

/** A question reaches this topic only when it matches the `mentions` of one of its figures. */
export const ASK_APP: TopicReplies = {
  figures: [
    {
      mentions:
        /\b(i|to|you) (log|(add|record|enter|track) (a|an|my|half|one|it|coffee|tea)\b(?! custom| own| new| reminder))\b/i,
      text: 'On Today, tap Log my usual. For another drink, another count or an earlier time, tap Log a can.',
    },
    {
      mentions:
        /\b(delete|remove|undo|edit|fix|correct) (\w+ ){0,2}(can|log|drink|entry|coffee)\b|\bunlog\b/i,
      text: 'Find the entry on Today. Tap it to edit it, or tap the trash icon to delete it. Older days are on the calendar in Progress.',
    },
    {
      mentions: /\b(custom|own|new) drinks?\b/i,
      text: 'Open Me, then Custom drinks, and tap Add custom. Copy the caffeine from the label.',
    },
    {
      mentions: /\b(reminder|notification)s?\b/i,
      text: 'Open Me and find Reminders. Daily reminders turns them on or off, and Reminder times sets when they come.',
    },
    {
      mentions: /\b(switch|change|restart) (\w+ ){0,2}(plans?|taper|cold turkey)\b/i,
      text: 'Open Plan and tap Switch plan. Your logs and your streak come with you.',
    },
    {
      mentions: /\b(export|backup|back up my|csv|restore my (data|logs))\b/i,
      text: 'Open Me and find Your data. Export backup makes a file that Restore from a file reads back, and the other export is for spreadsheets. This chat is never exported.',
    },
    {
      mentions: /\bday (end|reset|start|roll)s?\b|\bend of (my|the) day\W*$/i,
      text: 'Open Me, then Day end, and pick the hour when your day should close.',
    },
    {
      mentions: /\b(change|set|edit|update) (\w+ ){0,2}(bedtime|price|currency|usual|answers)\b/i,
      text: 'Open Me, then Quiz answers and currency, and change it there.',
    },
    {
      mentions: /\bpanic( button| timer| work| do|\W*$)/i,
      text: 'Tap Panic when a craving hits. You get a ten-minute timer and something to do meanwhile, and then you say whether you held.',
    },
    {
      mentions: /\buse (this|the) app\b|\bapp (work|do)\b/i,
      text: 'Log every drink on Today and stay within your target. Tap Panic when a craving hits, and read one lesson a day.',
    },
    {
      mentions: /\bhealth flags?\b/i,
      text: 'Open Me and find Health flags. They stay on this phone.',
    },
    {
      mentions: /\b(sync|icloud|apple health|health connect)\b/i,
      text: 'Open Me and find Sync. It shows what this phone can connect to.',
    },
    {
      mentions: /\b(subscription|unsubscribe|trial)\b|\bcancel\W*$/i,
      text: "Open Me and find Subscription. You cancel through your phone's store, and deleting the app doesn't do it.",
    },
    {
      mentions: /\b(delete|erase|wipe|reset) (\w+ ){0,2}(data|account|everything)\b/i,
      text: "Open Me and tap Delete all data. It can't be undone, and it doesn't cancel a subscription.",
    },
  ],
  replies: [
    { text: "That's all there is to it." },
    { text: 'Then back to the job.' },
    { text: "I'll be here." },
  ],
  reasons: [{ text: "Because I can't change that from this chat. It takes your thumb." }],
  alternatives: [
    {
      text: 'Then go by the tabs. Logs are on Today, the plan is on Plan, and settings are in Me.',
    },
  ],
};
