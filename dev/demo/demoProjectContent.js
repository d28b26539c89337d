export const DEMO_PROJECTS = [
  {
    title: "Balcony garden",
    ageDays: 58,
    focusSessionCount: 17,
    strategy:
      "Start with herbs, because they forgive mistakes. Add one new crop a month and write down what survives.",
    w5h1: {
      who: "Me, and the neighbors when I travel",
      what: "Herbs and salad from April to October",
      when: "Planted out after the last frost",
      where: "The south-facing balcony",
      why: "Ten quiet minutes outside every morning",
      how: "Containers, a drip line and a sowing calendar",
    },
    links: [{ label: "Container size chart", url: "https://example.org/containers" }],
    branches: [
      {
        name: "Containers",
        done: [
          "Measure the balcony",
          "Check the weight limit",
          "Build two planters",
          "Drill drainage holes",
          "Mix the soil",
          "Fit the rail boxes",
        ],
        open: [{ title: "Repot the basil", dueInDays: 0 }],
      },
      {
        name: "Sowing",
        done: [
          "List what we eat",
          "Draw a sowing calendar",
          "Buy tomato seeds",
          "Sow parsley",
          "Sow chillies",
        ],
        open: [
          { title: "Order seed trays", dueInDays: 0 },
          { title: "Start the lettuce", dueInDays: 9 },
        ],
      },
      {
        name: "Watering",
        done: [
          "Price drip kits",
          "Install the rain barrel",
          "Lay the drip line",
          "Set the timer",
          "Mulch the pots",
        ],
        open: [{ title: "Test it over a weekend away" }],
      },
      {
        name: "Light",
        done: [
          "Map the sun for a day",
          "Hang the grow lamp",
          "Put up the trellis",
          "Move the mint to the shade",
        ],
        open: [{ title: "Add a wind screen" }],
      },
    ],
  },
  {
    title: "Thesis draft",
    ageDays: 74,
    focusSessionCount: 8,
    strategy: "Write every weekday morning before opening email. Methods first, introduction last.",
    w5h1: {
      who: "My supervisor and the second reader",
      what: "A complete draft of five chapters",
      when: "By the end of term",
      where: "The library's third floor",
      why: "To find out whether the 1970s survey still holds",
    },
    links: [{ label: "Faculty style guide", url: "https://example.edu/thesis-guide" }],
    branches: [
      {
        name: "Writing",
        done: [
          "Agree the outline",
          "Outline chapter one",
          "Outline chapter two",
          "Draft the background",
        ],
        open: [
          {
            title: "Draft the methods chapter",
            dueInDays: 0,
            description: "Cover sampling, consent and the timeline exercise.",
          },
          { title: "Rewrite the abstract", dueInDays: 3 },
        ],
      },
      {
        name: "Research",
        done: [
          "Collect the key papers",
          "Read the original survey",
          "Summarize the debate",
          "Visit the archive",
          "Write the interview guide",
          "Run a pilot interview",
        ],
        open: [{ title: "Request the missing microfilm", dueInDays: 5 }],
      },
      {
        name: "Data",
        done: ["Transcribe round one", "Anonymize the transcripts", "Build the codebook"],
        open: [{ title: "Code round two" }, { title: "Chart the household sizes" }],
      },
      {
        name: "Review",
        done: ["Book supervision dates", "Send the outline"],
        open: [
          { title: "Send chapter three", dueInDays: 12 },
          { title: "Check every citation" },
          { title: "Proofread on paper" },
        ],
      },
    ],
  },
  {
    title: "Half marathon",
    ageDays: 80,
    focusSessionCount: 4,
    strategy: "Three easy runs and one long run a week. Never add more than a tenth.",
    w5h1: {
      what: "Finish in under two hours",
      when: "The spring city race",
      why: "To feel strong again",
    },
    branches: [
      {
        name: "Training",
        done: ["Pick a twelve-week plan", "Run 5 km", "Run 8 km", "Run 10 km"],
        open: [{ title: "Run 14 km", dueInDays: 4 }, { title: "Run 18 km" }],
      },
      {
        name: "Recovery",
        done: ["Get fitted for shoes", "Learn a hip routine"],
        open: [{ title: "Book the physio", dueInDays: -1 }],
      },
      {
        name: "Race day",
        done: ["Enter the race", "Study the course"],
        open: [{ title: "Book the train" }, { title: "Try gels on a long run" }],
      },
    ],
  },
  {
    title: "Podcast pilot",
    ageDays: 85,
    focusSessionCount: 0,
    inactiveDays: 19,
    w5h1: { what: "One 20-minute episode about street trees" },
    branches: [
      {
        name: "Story",
        done: ["Choose the topic", "List five guests", "Write the cold open"],
        open: [{ title: "Invite the city arborist" }],
      },
      {
        name: "Recording",
        done: ["Borrow a recorder"],
        open: [{ title: "Test the closet as a booth" }, { title: "Record street sound" }],
      },
      {
        name: "Release",
        done: [],
        open: [{ title: "Sketch the cover" }, { title: "Play it to three friends" }],
      },
    ],
  },
  {
    title: "Learn Portuguese",
    ageDays: 120,
    focusSessionCount: 3,
    inactiveDays: 45,
    isArchived: true,
    branches: [
      {
        name: "Basics",
        done: ["Learn the sounds", "Learn 100 words", "Order a coffee"],
        open: [{ title: "Find a conversation partner" }],
      },
    ],
  },
  {
    title: "Kitchen remodel",
    ageDays: 140,
    focusSessionCount: 20,
    harvestedDaysAgo: 3,
    harvestReflection: "I can finish something big if I only ever look at the next small step.",
    strategy: "Keep the layout, replace the surfaces, and do the painting ourselves.",
    w5h1: {
      who: "The two of us and one plumber",
      what: "A kitchen we like cooking in",
      when: "Before the holidays",
      where: "Home",
      why: "We eat out because the room is gloomy",
      how: "One wall at a time",
    },
    branches: [
      {
        name: "Plan",
        done: [
          "Set the budget",
          "Measure the room",
          "Collect three quotes",
          "Choose the colors",
          "Order the worktop",
        ],
      },
      {
        name: "Strip out",
        done: [
          "Empty the cupboards",
          "Remove the tiles",
          "Lift the old floor",
          "Recycle the units",
          "Patch the walls",
        ],
      },
      {
        name: "Build",
        done: [
          "Lay the floor",
          "Hang the cabinets",
          "Fit the worktop",
          "Plumb the sink",
          "Tile the splashback",
        ],
      },
      {
        name: "Finish",
        done: [
          "Paint the walls",
          "Fit the handles",
          "Hang the lights",
          "Seal the edges",
          "Cook the first dinner",
        ],
      },
    ],
  },
];
