// The Home Screen's recall widget.

export interface Snippet {
  id: string;
  title: string;
  text: string;
}

/** All that the widget knows. It shows the snippets in turn, three hours each. */
export interface RecallFeed {
  pro: boolean;
  snippets: Snippet[];
}

export interface Widgets {
  /** Replaces the feed. After a failure the widget shows no idea. */
  publish(feed: RecallFeed): Promise<void>;
}
