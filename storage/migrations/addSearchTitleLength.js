// `storage/searchIndex.js` maintains the column, and `storage/search.js` ranks title matches by it.
export const ADD_SEARCH_TITLE_LENGTH = `
ALTER TABLE searchDocuments ADD COLUMN titleLength INTEGER;

UPDATE searchDocuments SET titleLength = CASE collection
  WHEN 'notes' THEN (SELECT length(title) FROM notes WHERE id = recordId)
  WHEN 'projects' THEN (SELECT length(title) FROM projects WHERE id = recordId)
  WHEN 'tasks' THEN (SELECT length(title) FROM tasks WHERE id = recordId)
  WHEN 'habits' THEN (SELECT length(name) FROM habits WHERE id = recordId)
  WHEN 'reminders' THEN (SELECT length(text) FROM reminders WHERE id = recordId)
  WHEN 'calendarBlocks' THEN (SELECT length(title) FROM calendarBlocks WHERE id = recordId)
  -- The title of a capture is the first line of its trimmed text, or else its url.
  WHEN 'captures' THEN (
    SELECT instr(coalesce(nullif(trim(text, char(9, 10, 13, 32)), ''), url, '') || char(10), char(10)) - 1
    FROM captures WHERE id = recordId
  )
END;
`;
